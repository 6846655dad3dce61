<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_kind_label"
    style="@style/WidgetKindLabel"
    android:drawableStart="@drawable/widget_icon_appreciate"
    android:drawableTint="@color/theme_appreciate_accent"
    android:textColor="@color/theme_appreciate_accent" />
