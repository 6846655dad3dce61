<resources>
    <bool name="is_light_theme">false</bool>
    <item name="widget_illustration_alpha" format="float" type="dimen">0.8</item>
</resources>
