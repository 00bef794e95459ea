<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="30" android:translateY="30">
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
