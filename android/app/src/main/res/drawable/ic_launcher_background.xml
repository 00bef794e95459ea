<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="30" android:translateY="30">
        <path android:pathData="M-30,-30h180v180h-180z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="#F58BA5"
                    android:startX="0"
                    android:startY="0"
                    android:endColor="#C72C62"
                    android:endX="120"
                    android:endY="120" />
            </aapt:attr>
        </path>
    </group>
</vector>
