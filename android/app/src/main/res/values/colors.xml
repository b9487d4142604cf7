<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F5F3F8</color>
    <color name="primary">#E0245E</color>
</resources>
