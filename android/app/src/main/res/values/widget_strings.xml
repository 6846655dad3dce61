<!-- Generated from src/i18n/locales/en/native.json. -->
<resources>
    <string name="widget_name">Today</string>
    <string name="widget_description">Today’s small step, in discreet words.</string>
    <string name="widget_invitation">Open the app to begin</string>
    <string name="widget_preview_kind">Listening</string>
    <string name="widget_preview_prompt">Ask one question, then wait</string>
</resources>
