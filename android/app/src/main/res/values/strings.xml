<resources>
    <string name="app_name">Cuewren</string>
</resources>
