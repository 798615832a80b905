<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="1.45" android:scaleY="1.45">
        <path
            android:pathData="M484,204C388,316 316,468 288,648L484,578Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="24" />
        <path
            android:pathData="M540,204C636,316 708,468 736,648L540,578Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="24" />
        <path
            android:pathData="M280,786C368,786 430,752 512,716C594,752 656,786 744,786"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="52" />
    </group>
</vector>
