<!-- The drum of icon.svg, for Android's status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M4,2h16v2H4zM5,5h14v2H5zM4,8h16v8H4zM5,17h14v2H5zM4,20h16v2H4z" />
</vector>
