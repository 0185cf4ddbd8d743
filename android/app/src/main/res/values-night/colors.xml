<!-- Made by scripts/icons. -->
<resources>
    <color name="launch_background">#1E293B</color>
    <color name="window_background">#0F172A</color>
</resources>
