<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54 30c5 4 11 6 18 6v18c0 12-8 19.5-18 24-10-4.5-18-12-18-24V36c7 0 13-2 18-6zM46 54l5.5 5.5L62 48"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.5" />
</vector>
