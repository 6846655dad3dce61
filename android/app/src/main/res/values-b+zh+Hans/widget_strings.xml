<!-- Generated from src/i18n/locales/zh-Hans/native.json. -->
<resources>
    <string name="widget_name">今天</string>
    <string name="widget_description">今天的一小步，措辞低调，不露隐私。</string>
    <string name="widget_invitation">打开应用即可开始</string>
    <string name="widget_preview_kind">倾听</string>
    <string name="widget_preview_prompt">问一个问题，然后等一等</string>
</resources>
