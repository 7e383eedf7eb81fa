<resources>
    <!-- The same values as in src/theme/colors.js. -->
    <color name="app_background">#F4F6F9</color>
    <color name="app_primary">#2563EB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
