<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunweeks</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts/roboto/400.css" />
    <link rel="stylesheet" href="/fonts/roboto/500.css" />
    <link rel="stylesheet" href="/fonts/roboto/600.css" />
    <link rel="stylesheet" href="/fonts/roboto/700.css" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/icons/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        font-family: Roboto, sans-serif;
        background: #e8eaf0;
      }
      #root > p {
        margin: auto;
        color: #475569;
      }
      #root > iframe {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin: auto;
        border: 0;
        border-radius: 40px;
        box-shadow: 0 12px 40px rgb(30 41 59 / 20%);
      }
      /* react-native-safe-area-context measures the insets as this element's padding. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
      /* As on a phone: no focus ring or scroll bar, one system font, unscaled tabs and icons. */
      input,
      textarea {
        outline: none;
      }
      select {
        padding-left: 10px;
        font-family: Roboto;
      }
      * {
        scrollbar-width: none;
      }
      [style*='system-ui'] {
        font-family: Roboto !important;
      }
      [role='tablist'],
      [style*='MaterialDesignIcons'] {
        text-size-adjust: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Building the preview. The first build can take a few minutes.</p></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
