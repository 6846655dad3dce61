<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/theme_primary</item>
        <item name="colorPrimary">@color/theme_primary</item>
        <item name="android:colorBackground">@color/theme_background</item>
        <item name="android:datePickerDialogTheme">@style/PickerDialogTheme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:timePickerDialogTheme">@style/PickerDialogTheme</item>
        <item name="android:windowBackground">@color/theme_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
        <item name="windowSplashScreenBackground">@color/theme_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="PickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/theme_primary</item>
        <item name="colorBackgroundFloating">@color/theme_surface</item>
        <item name="dialogCornerRadius">28dp</item>
        <item name="android:colorBackground">@color/theme_surface</item>
        <item name="android:colorBackgroundFloating">@color/theme_surface</item>
        <item name="android:datePickerStyle">@style/DatePicker</item>
        <item name="android:timePickerStyle">@style/TimePicker</item>
    </style>

    <style name="DatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/theme_primary_container</item>
    </style>

    <style name="TimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/theme_primary_container</item>
        <item name="android:numbersBackgroundColor">@color/theme_surface_variant</item>
    </style>
</resources>
