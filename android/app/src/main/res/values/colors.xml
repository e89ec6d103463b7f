<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of the light colors in src/theme/colors.json. -->
<resources>
    <color name="accent">#0B62E0</color>
    <color name="bootsplash_background">#0E1B36</color>
    <color name="icon_background">#0B62E0</color>
    <color name="window_background">#FFFFFF</color>
</resources>
