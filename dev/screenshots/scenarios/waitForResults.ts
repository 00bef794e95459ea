import type { PreviewPage } from '../../browser/PreviewPage';

/** Retries once, because the emulator's cold start on a busy machine can exceed the app's timeout. */
export async function waitForResults(preview: PreviewPage): Promise<void> {
  await preview.waitForText(/Nearest first|The search took too long/);
  if (await preview.getControl('Try again').isVisible()) {
    await preview.pressControl('Try again');
    await preview.waitForText('Nearest first');
  }
}
