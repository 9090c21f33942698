<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="300"
    android:viewportHeight="300">
    <group android:translateX="50" android:translateY="47">
        <path
            android:pathData="M100,76 V70 C100,64 113,64 113,52 C113,37 88,36 87,51 M100,76 L45,105 H155 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.62" android:pathData="M49,116 h12 a6,6 0 0 1 6,6 v10 a6,6 0 0 1 -6,6 h-12 a6,6 0 0 1 -6,-6 v-10 a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.75" android:pathData="M79,116 h12 a6,6 0 0 1 6,6 v19 a6,6 0 0 1 -6,6 h-12 a6,6 0 0 1 -6,-6 v-19 a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.88" android:pathData="M109,116 h12 a6,6 0 0 1 6,6 v28 a6,6 0 0 1 -6,6 h-12 a6,6 0 0 1 -6,-6 v-28 a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M139,116 h12 a6,6 0 0 1 6,6 v37 a6,6 0 0 1 -6,6 h-12 a6,6 0 0 1 -6,-6 v-37 a6,6 0 0 1 6,-6z" />
    </group>
</vector>
