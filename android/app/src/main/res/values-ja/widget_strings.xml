<!-- Generated from src/i18n/locales/ja/native.json. -->
<resources>
    <string name="widget_name">今日</string>
    <string name="widget_description">今日の小さな一歩を、さりげない言葉で表示します。</string>
    <string name="widget_invitation">アプリを開いて始めましょう</string>
    <string name="widget_preview_kind">話を聴く</string>
    <string name="widget_preview_prompt">ひとつ質問して、待ってみる</string>
</resources>
