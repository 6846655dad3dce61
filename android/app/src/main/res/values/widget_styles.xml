<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="WidgetRoot">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:clipToOutline" tools:targetApi="31">true</item>
        <item name="android:orientation">horizontal</item>
    </style>

    <style name="WidgetContent">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">64</item>
        <item name="android:importantForAccessibility">noHideDescendants</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">16dp</item>
    </style>

    <style name="WidgetIllustration">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">36</item>
        <item name="android:alpha">@dimen/widget_illustration_alpha</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">centerCrop</item>
    </style>

    <style name="WidgetKindLabel">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:drawablePadding">6dp</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:gravity">center_vertical|start</item>
        <item name="android:hyphenationFrequency">normal</item>
        <item name="android:maxLines">2</item>
        <item name="android:textAlignment">viewStart</item>
        <item name="android:textSize">14sp</item>
    </style>

    <!-- A launcher cannot load an app's fonts, so the message uses the system's serif. -->
    <style name="WidgetMessage">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_marginTop">4dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">19sp</item>
        <item name="android:autoSizeMinTextSize" tools:targetApi="26">11dp</item>
        <item name="android:autoSizeTextType" tools:targetApi="26">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">serif</item>
        <item name="android:gravity">bottom|start</item>
        <item name="android:hyphenationFrequency">normal</item>
        <item name="android:maxLines">4</item>
        <item name="android:textAlignment">viewStart</item>
        <item name="android:textColor">@color/theme_text</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
