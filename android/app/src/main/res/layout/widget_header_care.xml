<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_kind_label"
    style="@style/WidgetKindLabel"
    android:drawableStart="@drawable/widget_icon_care"
    android:drawableTint="@color/theme_care_accent"
    android:textColor="@color/theme_care_accent" />
