<resources>
    <string name="app_name" translatable="false">Care Habit</string>
</resources>
