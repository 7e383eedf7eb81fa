<resources>
    <color name="app_background">#0B1220</color>
    <color name="app_primary">#60A5FA</color>
</resources>
