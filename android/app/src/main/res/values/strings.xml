<resources>
    <string name="app_name">Buckram</string>
</resources>
