<!-- Made by scripts/icons. -->
<resources>
    <color name="launch_background">#1D4ED8</color>
    <color name="window_background">#F8FAFC</color>
</resources>
