<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <LinearLayout
        style="@style/WidgetContent"
        android:background="@color/theme_listen_container">

        <TextView
            style="@style/WidgetKindLabel"
            android:drawableStart="@drawable/widget_icon_listen"
            android:drawableTint="@color/theme_listen_accent"
            android:text="@string/widget_preview_kind"
            android:textColor="@color/theme_listen_accent" />

        <TextView
            style="@style/WidgetMessage"
            android:text="@string/widget_preview_prompt" />
    </LinearLayout>

    <ImageView
        style="@style/WidgetIllustration"
        android:src="@drawable/widget_illustration_listen" />
</LinearLayout>
