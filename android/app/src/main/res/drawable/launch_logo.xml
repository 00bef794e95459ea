<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="84" android:translateY="84">
        <path android:pathData="M27,0h66a27,27 0 0 1 27,27v66a27,27 0 0 1 -27,27h-66a27,27 0 0 1 -27,-27v-66a27,27 0 0 1 27,-27z">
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
        <path
            android:fillColor="#FFD166"
            android:pathData="M36,68a24,24 0 0 1 48,0z" />
        <path
            android:pathData="M28.62,57.8L20.06,55.02 M40.6,41.3L35.31,34.02 M60,35L60,26 M79.4,41.3L84.69,34.02 M91.38,57.8L99.94,55.02"
            android:strokeColor="#FFE5A0"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M25,76h7a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-7a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M46,76h7a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-7a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FFFFFF"
            android:pathData="M67,76h7a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-7a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M88,76h7a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-7a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
    </group>
</vector>
