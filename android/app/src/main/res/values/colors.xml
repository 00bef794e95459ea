<resources>
    <color name="accent">#C72C62</color>
    <color name="window_background">#FFFFFF</color>
</resources>
