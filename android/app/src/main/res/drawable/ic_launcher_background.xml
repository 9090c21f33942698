<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#007AFF" android:endColor="#0050D2" />
</shape>
