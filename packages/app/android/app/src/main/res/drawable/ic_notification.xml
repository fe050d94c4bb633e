<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:pathData="M13,4v40M35,4v40" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="3" />
    <path android:fillColor="#ffffff" android:pathData="M9,11h8l14,15V11h8v26h-8L17,22v15h-8z" />
</vector>
