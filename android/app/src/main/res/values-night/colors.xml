<!-- Generated from src/ui/theme/tokens.json. -->
<resources>
    <color name="theme_background">#14191B</color>
    <color name="theme_primary">#A5D3C8</color>
    <color name="theme_text">#F1ECE4</color>
    <color name="theme_primary_container">#233B39</color>
    <color name="theme_surface">#1E2528</color>
    <color name="theme_surface_variant">#283134</color>
    <color name="theme_listen_accent">#93CEDC</color>
    <color name="theme_listen_container">#1A3037</color>
    <color name="theme_appreciate_accent">#EFC678</color>
    <color name="theme_appreciate_container">#352B18</color>
    <color name="theme_reconnect_accent">#F3ADA3</color>
    <color name="theme_reconnect_container">#392423</color>
    <color name="theme_care_accent">#AED39F</color>
    <color name="theme_care_container">#22301F</color>
    <color name="theme_repair_accent">#C0B6F0</color>
    <color name="theme_repair_container">#28253D</color>
</resources>
