<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:fillType="evenOdd"
        android:pathData="M12,1 C7.3,1 3.5,4.8 3.5,9.5 C3.5,15.4 12,23 12,23 C12,23 20.5,15.4 20.5,9.5 C20.5,4.8 16.7,1 12,1 Z M10.6,5.2 H13.4 V8.1 H16.3 V10.9 H13.4 V13.8 H10.6 V10.9 H7.7 V8.1 H10.6 Z" />
</vector>
