<!-- Made by scripts/icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="140"
    android:viewportHeight="140">
    <group android:translateX="38" android:translateY="38">
        <path
            android:pathData="M6 29L32 8l26 21M13 25v31h38V25M21 34a16 16 0 0 1 22 0M26 41a9 9 0 0 1 12 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path android:pathData="M29.2 47.5a2.8 2.8 0 0 0 5.6 0a2.8 2.8 0 0 0 -5.6 0z" android:fillColor="#FFFFFF" />
    </group>
</vector>
