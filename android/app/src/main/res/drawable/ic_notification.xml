<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M54,29a20,20 0 0 0 -20,20c0,13 12,22.5 18.2,29.2a2.5,2.5 0 0 0 3.6,0C62,71.5 74,62 74,49a20,20 0 0 0 -20,-20zM54,38a11,11 0 1 1 0,22a11,11 0 0 1 0,-22zM54,44.5a4.5,4.5 0 1 0 0,9a4.5,4.5 0 0 0 0,-9z" />
    </group>
</vector>
