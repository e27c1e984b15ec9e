<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#3B4FE0"
    android:pathData="M0,0H108V108H0Z" />
  <group
    android:pivotX="54"
    android:pivotY="54"
    android:scaleX="0.84"
    android:scaleY="0.84">
    <path
      android:pathData="M-12,33H120M-12,43.5H120M-12,54H120M-12,64.5H120M-12,75H120"
      android:strokeAlpha="0.18"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="0.9" />
  </group>
</vector>
