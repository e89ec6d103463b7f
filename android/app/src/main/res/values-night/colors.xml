<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of the dark colors in src/theme/colors.json. -->
<resources>
    <color name="accent">#5AA2FF</color>
    <color name="window_background">#0C0E12</color>
</resources>
