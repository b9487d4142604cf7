<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen expects a 288 dp icon, and shows its central 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:pathData="M26,0h44a26,26 0 0 1 26,26v44a26,26 0 0 1 -26,26h-44a26,26 0 0 1 -26,-26v-44a26,26 0 0 1 26,-26z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="0"
                    android:endX="96"
                    android:endY="96"
                    android:startColor="@color/logo_gradient_start"
                    android:endColor="@color/logo_gradient_end" />
            </aapt:attr>
        </path>
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_lips_path" />
    </group>
</vector>
