<!-- Made by scripts/icons. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1D4ED8" android:endColor="#764BA2" />
</shape>
