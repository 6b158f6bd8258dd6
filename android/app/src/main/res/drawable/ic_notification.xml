<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.22"
        android:scaleY="0.22"
        android:translateX="1.0"
        android:translateY="2.76">
        <path
            android:pathData="M76,26 L50,62"
            android:strokeAlpha="0.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="44" />
        <path
            android:pathData="M24,26 L50,62"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="44" />
    </group>
</vector>
