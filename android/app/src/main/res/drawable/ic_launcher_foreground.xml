<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:pivotX="54"
    android:pivotY="54"
    android:scaleX="0.84"
    android:scaleY="0.84">
    <path
      android:pathData="M37,46C37,36.5 44.5,29 54,29S71,36.5 71,46C71,58 60.5,60.5 59,69.5C58,75.5 54,79 49,79C44,79 40.5,76 40,71.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
    <path
      android:pathData="M51.8,55.6V39.5C53.6,43.5 60.5,43 59.5,50"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="3.2" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M53.26,55.08A5.6,4.4 -20 1,1 42.74,58.92A5.6,4.4 -20 1,1 53.26,55.08Z" />
  </group>
</vector>
