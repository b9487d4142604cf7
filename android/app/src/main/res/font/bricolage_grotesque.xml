<?xml version="1.0" encoding="utf-8"?>
<!-- The copyFonts task in app/build.gradle supplies the files. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/bricolagegrotesque_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/bricolagegrotesque_extrabold" app:fontStyle="normal" app:fontWeight="800" />
</font-family>
