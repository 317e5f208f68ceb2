<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#2150C8</color>
    <color name="background">#F6F5F1</color>
    <color name="ic_launcher_background">#2150C8</color>
</resources>
