<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M21,12v40M43,12v40"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
        <path
            android:fillColor="@color/on_accent"
            android:pathData="M17,19h8l14,15V19h8v26h-8L25,30v15h-8z"
            android:strokeColor="@color/on_accent"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
