<resources>
    <color name="ic_launcher_background">#1F4A47</color>
</resources>
