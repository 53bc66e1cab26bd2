<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M39,43h30a11,11 0 0 1 0,22h-30a11,11 0 0 1 0,-22z M33.5,54a6,6 0 0 0 12,0a6,6 0 0 0 -12,0z M59,52a1.5,1.5 0 0 1 3,0v4a1.5,1.5 0 0 1 -3,0z M64.5,49.5a1.5,1.5 0 0 1 3,0v9a1.5,1.5 0 0 1 -3,0z M70,51a1.5,1.5 0 0 1 3,0v6a1.5,1.5 0 0 1 -3,0z" />
</vector>
