<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#0066D6</color>
    <color name="launcher_background">#FFF4E0</color>
</resources>
