<?xml version="1.0" encoding="utf-8"?>
<!-- The lips stay inside the 66 dp circle that every launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="20.4" android:translateY="20.4">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_lips_path" />
    </group>
</vector>
