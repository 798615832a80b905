<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#111827</color>
    <color name="window_background">#111827</color>
</resources>
