<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/info</item>
    </style>

    <!-- Android 12 and later ignore windowBackground here and show the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

</resources>
