<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0F0D14</color>
</resources>
