<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.48"
        android:scaleY="0.48"
        android:translateX="30.0"
        android:translateY="33.84">
        <path
            android:pathData="M24,26 L50,62"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="44" />
        <path
            android:pathData="M76,26 L50,62"
            android:strokeColor="#EBB3A9"
            android:strokeLineCap="round"
            android:strokeWidth="44" />
        <path
            android:fillColor="#F08A6C"
            android:pathData="M28,62 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0" />
    </group>
</vector>
