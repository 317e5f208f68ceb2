<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8FB0FF</color>
    <color name="background">#0D121C</color>
</resources>
