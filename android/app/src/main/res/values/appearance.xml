<resources>
    <bool name="is_light_theme">true</bool>
    <item name="widget_illustration_alpha" format="float" type="dimen">1.0</item>
    <!-- A widget cannot clip its children to rounded corners below API 31. -->
    <dimen name="widget_corner_radius">0dp</dimen>
</resources>
