<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Removes Notifee's declaration as well as the main manifest's. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
