<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_content" />

    <ImageView
        android:id="@+id/widget_illustration"
        style="@style/WidgetIllustration" />
</LinearLayout>
