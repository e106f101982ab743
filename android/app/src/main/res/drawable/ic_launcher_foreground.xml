<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M27,75 V45 a21,21 0 0 1 42,0 V75"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="@color/lamp"
            android:pathData="M40,47 a8,8 0 1 0 16,0 a8,8 0 1 0 -16,0 Z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="@color/lamp"
            android:pathData="M43,60 h10 l5,18 H38 Z" />
    </group>
</vector>
