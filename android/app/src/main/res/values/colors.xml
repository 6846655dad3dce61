<!-- Generated from src/ui/theme/tokens.json. -->
<resources>
    <color name="theme_background">#FAF6F0</color>
    <color name="theme_primary">#1F4A47</color>
    <color name="theme_text">#22282B</color>
    <color name="theme_primary_container">#DDEBE6</color>
    <color name="theme_surface">#FFFFFF</color>
    <color name="theme_surface_variant">#F1EAE0</color>
    <color name="theme_listen_accent">#1F6272</color>
    <color name="theme_listen_container">#E0EEF1</color>
    <color name="theme_appreciate_accent">#85540A</color>
    <color name="theme_appreciate_container">#FCEFD3</color>
    <color name="theme_reconnect_accent">#A13F38</color>
    <color name="theme_reconnect_container">#FBE5DF</color>
    <color name="theme_care_accent">#3E6535</color>
    <color name="theme_care_container">#E5EFDD</color>
    <color name="theme_repair_accent">#574A94</color>
    <color name="theme_repair_container">#E9E5F5</color>
</resources>
