<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#2563EB</color>
    <color name="launch_background">#2563EB</color>
    <color name="window_background">#F9FAFB</color>
</resources>
