<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_badge"
    android:layout_width="38dp"
    android:layout_height="38dp"
    android:importantForAccessibility="no"
    android:tint="@color/theme_primary"
    android:tintMode="src_in" />
