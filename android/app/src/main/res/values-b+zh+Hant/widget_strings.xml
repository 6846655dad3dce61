<!-- Generated from src/i18n/locales/zh-Hant/native.json. -->
<resources>
    <string name="widget_name">今天</string>
    <string name="widget_description">用低調的文字，顯示今天的一小步。</string>
    <string name="widget_invitation">打開 App 就能開始</string>
    <string name="widget_preview_kind">傾聽</string>
    <string name="widget_preview_prompt">問一個問題，然後等一等</string>
</resources>
