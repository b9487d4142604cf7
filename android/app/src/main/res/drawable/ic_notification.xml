<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="84"
    android:viewportHeight="84">
    <group android:translateX="-6" android:translateY="-6">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_lips_path" />
    </group>
</vector>
